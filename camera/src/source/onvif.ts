import { Cam } from 'onvif/promises/index.js'
import { z } from 'zod'
import { hostnameOf, labelOf, type Address, type Login } from './address'
import { SourceError, type Source } from './feed'
import { readRtsp } from './rtsp/feed'

const REQUEST_TIMEOUT_MS = 4000
const DISCOVERY_MS = 20_000
const SD_HEIGHT = 360
const REFUSAL = /not\s*authorized|FailedAuthentication|Digest authentication/i

const profileSchema = z.object({
  $: z.object({ token: z.coerce.string() }),
  videoSourceConfiguration: z.object({ sourceToken: z.coerce.string() }),
  videoEncoderConfiguration: z.object({
    encoding: z.string(),
    resolution: z.object({ width: z.number(), height: z.number() }),
  }),
})
type Profile = z.infer<typeof profileSchema>

interface Streams {
  main: Address
  substream?: Address
}

/** Asks the camera for its streams at every connection, since their addresses may change. */
export function onvifSource(address: Address): Source {
  const label = labelOf(address)
  let streams: Streams
  const substream: Source = {
    label,
    feed: (sink, signal) => readRtsp(streams.substream ?? streams.main, sink, signal),
  }
  return {
    label,
    rtspAddress: () => streams?.main,
    async feed(sink, signal) {
      sink.allow(DISCOVERY_MS)
      const aborted = new Promise<void>((resolve) => (signal.onabort = () => resolve()))
      const found = await Promise.race([findStreams(address), aborted])
      if (!found) return
      streams = found
      if (streams.substream) sink.offerSubstream(substream)
      sink.allow()
      await readRtsp(streams.main, sink, signal)
    },
  }
}

async function findStreams({ url, logins }: Address) {
  const [first, second] = logins
  return askCamera(url, first).catch((error: SourceError) => {
    if (error.fault === 'wrong_password' && second) return askCamera(url, second)
    throw error
  })
}

async function askCamera(url: URL, login?: Login): Promise<Streams> {
  const camera = new Cam({
    hostname: hostnameOf(url),
    port: Number(url.port) || undefined,
    path: url.pathname.length > 1 ? url.pathname : undefined,
    useSecure: url.protocol === 'https:',
    secureOpts: { rejectUnauthorized: false },
    username: login?.user,
    password: login?.password,
    timeout: REQUEST_TIMEOUT_MS,
  })
  let reply = { xml: '', status: 0 }
  camera.on('rawResponse', (xml: string, status: number) => (reply = { xml, status }))

  // The library's types lose this method's argument.
  const streamUri = camera.getStreamUri as (options: object) => Promise<{ uri: string }>
  const addressOf = async ({ $ }: Profile): Promise<Address> => {
    const { uri } = await streamUri({ protocol: 'RTSP', profileToken: $.token })
    const stream = new URL(uri)
    if (!/^rtsps?:$/.test(stream.protocol)) throw new SourceError('not_video')
    // A camera often names an address that it no longer has, and the password is for this host.
    Object.assign(stream, { hostname: url.hostname, username: '', password: '' })
    return { url: stream, logins: login ? [login] : [] }
  }

  try {
    // This comes first, since the library then signs in by the camera's clock, however wrong.
    await camera.getSystemDateAndTime()
    await camera.getServices().catch(() => camera.getCapabilities())
    const channel = Number(url.searchParams.get('channel') ?? 1)
    const [main, substream] = chooseProfiles(await camera.getProfiles(), channel)
    return { main: await addressOf(main), substream: substream && (await addressOf(substream)) }
  } catch (error) {
    throw explain(error as NodeJS.ErrnoException, reply)
  }
}

/** The largest picture of one video source, and its smaller one that suits SD best. */
function chooseProfiles(listed: unknown[], channel: number): [Profile, Profile?] {
  const profiles = listed.flatMap((profile) => profileSchema.safeParse(profile).data ?? [])
  if (profiles.length === 0) throw new SourceError('not_video')
  const sourceOf = (profile: Profile) => profile.videoSourceConfiguration.sourceToken
  const source = [...new Set(profiles.map(sourceOf))][channel - 1]
  if (source === undefined) throw new SourceError('wrong_path', 'it has no such channel')

  const height = (profile: Profile) => profile.videoEncoderConfiguration.resolution.height
  const needsConverting = (profile: Profile) =>
    Number(profile.videoEncoderConfiguration.encoding !== 'H264')
  const offSd = (profile: Profile) => Math.abs(height(profile) - SD_HEIGHT)
  const [main, ...others] = profiles
    .filter((profile) => sourceOf(profile) === source)
    .sort((a, b) => height(b) - height(a) || needsConverting(a) - needsConverting(b))
  const [substream] = others
    .filter((profile) => height(profile) < height(main!))
    .sort((a, b) => needsConverting(a) - needsConverting(b) || offSd(a) - offSd(b))
  return [main!, substream]
}

function explain(error: NodeJS.ErrnoException, reply: { xml: string; status: number }) {
  if (error instanceof SourceError) return error
  if (error.syscall || error.message === 'Network timeout') return new SourceError('unreachable')
  if (reply.status === 401 || REFUSAL.test(reply.xml + error.message)) {
    return new SourceError('wrong_password')
  }
  if (reply.status === 404) return new SourceError('wrong_path', 'no ONVIF service is there')
  return new SourceError('failed', 'it does not answer as an ONVIF camera')
}
