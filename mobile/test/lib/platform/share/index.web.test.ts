import { files } from '@/lib/platform/files/index.web'
import { shareFile } from '@/lib/platform/share/index.web'
import { installBrowserFiles } from '../../../support/browser-files'

const NAME = 'Porch 2025-01-06 14.03.22.mp4'
let downloads: string[]

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] })
  installBrowserFiles()
  downloads = []
  const link = { download: '', click: () => downloads.push(link.download) }
  Object.assign(globalThis, { document: { createElement: () => link } })
})

async function shareWith(share?: jest.Mock) {
  if (share) Object.assign(navigator, { share, canShare: () => true })
  const fileName = `id/${NAME}`
  await (await files.open(fileName)).write(0, new Uint8Array(3))
  await shareFile({
    fileName,
    name: NAME,
    mimeType: 'video/mp4',
    createdAt: '2025-01-06T14:03:22Z',
  })
}

test("the browser's sheet gets the file itself", async () => {
  const share = jest.fn()
  await shareWith(share)
  const [{ name, type, size }] = share.mock.calls[0][0].files
  expect([name, type, size, downloads]).toEqual([NAME, 'video/mp4', 3, []])
})

test.each([
  ['no sheet downloads', undefined, [NAME]],
  ['a refusal downloads', jest.fn().mockRejectedValue({ name: 'NotAllowedError' }), [NAME]],
  ['cancelling does nothing', jest.fn().mockRejectedValue({ name: 'AbortError' }), []],
])('%s', async (_, share, expected) => {
  await shareWith(share)
  expect(downloads).toEqual(expected)
})
