import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Profile, SplitSetting } from './records';

export const profileOf = (ledger: Ledger): Profile | undefined => ledger.all('profiles')[0];

export const settingOf = (ledger: Ledger): SplitSetting | undefined => ledger.all('splitSettings')[0];
