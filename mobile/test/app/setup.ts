// Live View, captures and the gallery have their own tests.
jest.mock('@/lib/live', () => ({
  usePreconnect: jest.fn(),
  runLinks: () => () => {},
}))
jest.mock('@/lib/live/live-view', () => {
  const view = { preload: jest.fn() }
  return { viewFor: jest.fn(() => view) }
})
jest.mock('@/lib/captures', () => ({
  startCaptures: () => () => {},
  countOnCamera: jest.fn(() => 0),
}))
jest.mock('@/components/live/live-screen', () => ({}))
jest.mock('@/components/auth/left-captures', () => ({ LeftCaptures: () => null }))
jest.mock('@/lib/gallery/owners', () => ({
  ...jest.requireActual('@/lib/gallery/owners'),
  startGallery: () => () => {},
}))
