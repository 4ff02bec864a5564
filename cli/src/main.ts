#!/usr/bin/env node
import { config } from 'dotenv'
import { reportFailure } from './failure'
import { createProgram } from './program'

const settingsFile = process.env.HOMECAM_ENV_FILE || undefined
const { error } = config({ quiet: true, path: settingsFile })
if (settingsFile && error) reportFailure(error)
else await createProgram().parseAsync().catch(reportFailure)
