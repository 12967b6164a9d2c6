import type { ReactElement } from 'react';
import { LegalPage } from '@/components/legal/LegalPage';
import { PRIVACY } from '@/components/legal/privacy';

export default function PrivacyScreen(): ReactElement {
  return <LegalPage {...PRIVACY} />;
}
