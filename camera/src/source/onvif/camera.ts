import { Cam } from 'onvif/promises/index.js'
import { z } from 'zod'
import { hostnameOf, type Address, type Login } from '../../address'
import { SourceError } from '../feed'

const REQUEST_TIMEOUT_MS = 4000
const SD_HEIGHT = 360
export const REFUSAL = /not\s*authorized|FailedAuthentication|Digest authentication/i

const profileSchema = z.object({
  $: z.object({ token: z.coerce.string() }),
  PTZConfiguration: z.unknown().optional(),
  videoSourceConfiguration: z.object({ sourceToken: z.coerce.string() }),
  videoEncoderConfiguration: z.object({
    encoding: z.string(),
    resolution: z.object({ width: z.number(), height: z.number() }),
  }),
})
type Profile = z.infer<typeof profileSchema>

/** The library's types lose its properties, and the argument of these methods. */
export type Client = Cam & { hostname: string } & Record<
    'getStreamUri' | 'stop' | 'renew' | 'pullMessages',
    <Reply>(options: object) => Promise<Reply>
  >

export interface OnvifCamera {
  client: Client
  main: Address
  substream?: Address
  /** The profile that turns this video source, if any does. */
  ptzProfile?: string
}

export async function findCamera({ url, logins }: Address) {
  const [first, second] = logins
  return askCamera(url, first).catch((error: SourceError) => {
    if (error.fault === 'wrong_password' && second) return askCamera(url, second)
    throw error
  })
}

async function askCamera(url: URL, login?: Login): Promise<OnvifCamera> {
  const camera = new Cam({
    hostname: hostnameOf(url),
    port: Number(url.port) || undefined,
    path: url.pathname.length > 1 ? url.pathname : undefined,
    useSecure: url.protocol === 'https:',
    secureOpts: { rejectUnauthorized: false },
    username: login?.user,
    password: login?.password,
    timeout: REQUEST_TIMEOUT_MS,
  }) as Client
  let reply = { xml: '', status: 0 }
  camera.on('rawResponse', (xml: string, status: number) => (reply = { xml, status }))

  const addressOf = async ({ $ }: Profile): Promise<Address> => {
    const { uri } = await camera.getStreamUri<{ uri: string }>({
      protocol: 'RTSP',
      profileToken: $.token,
    })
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
    const profiles = profilesOf(await camera.getProfiles(), channel)
    const [main, substream] = chooseStreams(profiles)
    return {
      client: camera,
      main: await addressOf(main),
      substream: substream && (await addressOf(substream)),
      ptzProfile: profiles.find((profile) => profile.PTZConfiguration)?.$.token,
    }
  } catch (error) {
    throw explain(error as NodeJS.ErrnoException, reply)
  }
}

function profilesOf(listed: unknown[], channel: number) {
  const profiles = listed.flatMap((profile) => profileSchema.safeParse(profile).data ?? [])
  if (profiles.length === 0) throw new SourceError('not_video')
  const sourceOf = (profile: Profile) => profile.videoSourceConfiguration.sourceToken
  const source = [...new Set(profiles.map(sourceOf))][channel - 1]
  if (source === undefined) throw new SourceError('wrong_path', 'it has no such channel')
  return profiles.filter((profile) => sourceOf(profile) === source)
}

/** The largest picture, and the smaller one that suits SD best. */
function chooseStreams(profiles: Profile[]): [Profile, Profile?] {
  const height = (profile: Profile) => profile.videoEncoderConfiguration.resolution.height
  const needsConverting = (profile: Profile) =>
    Number(profile.videoEncoderConfiguration.encoding !== 'H264')
  const offSd = (profile: Profile) => Math.abs(height(profile) - SD_HEIGHT)
  const [main, ...others] = [...profiles].sort(
    (a, b) => height(b) - height(a) || needsConverting(a) - needsConverting(b)
  )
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
