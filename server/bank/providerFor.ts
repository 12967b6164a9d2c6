import type { Services } from '../services';
import type { BankProvider } from './provider';
import { sampleBank } from './sample/sampleBank';

/** The one place to plug in a real bank. Production has none until then. */
export function providerFor(services: Services): BankProvider | null {
  return services.config.mode === 'local' ? sampleBank(services) : null;
}
