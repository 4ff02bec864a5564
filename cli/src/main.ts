#!/usr/bin/env node
import { config } from 'dotenv'
import { reportFailure } from './failure'
import { createProgram } from './program'

config({ quiet: true })
await createProgram().parseAsync().catch(reportFailure)
