const FULL = { serverKills: 50, cameraKills: 50, outageMs: 30_000, silenceMs: 20_000 }
/** Each wait still outlasts the connection that it interrupts, and the first try at a new one. */
const BRIEF = { serverKills: 8, cameraKills: 10, outageMs: 12_000, silenceMs: 8000 }

/** How often and how long a fault is inflicted. `npm run bench -- faults` asks for it in full. */
export const EXTENT = process.env.FULL_FAULTS ? FULL : BRIEF
