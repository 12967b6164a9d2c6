import type { ReactElement } from 'react';
import { LegalPage } from '@/components/legal/LegalPage';
import { TERMS } from '@/components/legal/terms';

export default function TermsScreen(): ReactElement {
  return <LegalPage {...TERMS} />;
}
