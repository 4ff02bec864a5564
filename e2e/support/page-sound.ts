import type { Page } from '@playwright/test'

const QUIET_DB = -60
const BEEP_LEVEL = 0.25

/**
 * Listens to what Live View's <video> plays. It tells the loudest pitch at the end, or null for
 * silence, and the wall clock at the start of each of a clock source's beeps.
 */
export function listen(page: Page, ms: number) {
  const settings = { ms, quietDb: QUIET_DB, beepLevel: BEEP_LEVEL }
  return page.locator('video').evaluate(listenInPage, settings)
}

async function listenInPage(
  video: HTMLVideoElement,
  { ms, quietDb, beepLevel }: { ms: number; quietDb: number; beepLevel: number }
) {
  const stream = video.srcObject as MediaStream
  const beeps: number[] = []
  if (video.muted || video.paused || stream.getAudioTracks().length === 0) {
    return { pitch: null, beeps }
  }
  const context = new AudioContext()
  const analyser = new AnalyserNode(context, { fftSize: 4096, smoothingTimeConstant: 0 })
  context.createMediaStreamSource(stream).connect(analyser)
  const samples = new Float32Array(analyser.fftSize)
  for (const end = Date.now() + ms; Date.now() < end;) {
    await new Promise((resolve) => setTimeout(resolve, 5))
    analyser.getFloatTimeDomainData(samples)
    const onset = samples.findIndex((sample) => sample > beepLevel)
    const at = Date.now() - ((samples.length - onset) * 1000) / context.sampleRate
    if (onset > samples.length / 2 && at - (beeps.at(-1) ?? 0) > 500) beeps.push(at)
  }
  const spectrum = new Float32Array(analyser.frequencyBinCount)
  analyser.getFloatFrequencyData(spectrum)
  await context.close()
  const peak = Math.max(...spectrum)
  const pitch = (spectrum.indexOf(peak) * context.sampleRate) / analyser.fftSize
  return { pitch: peak > quietDb ? pitch : null, beeps }
}
