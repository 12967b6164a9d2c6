import { QueryClient } from '@tanstack/react-query';

// The API client tells offline from online by trying, so queries never wait for a network event.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: 0 } },
});
