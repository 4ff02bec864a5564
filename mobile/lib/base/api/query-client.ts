import { QueryClient } from '@tanstack/react-query'

/** The library's own idea of "online" is the internet's, and a home server needs none. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
})
