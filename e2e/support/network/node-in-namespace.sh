#!/bin/sh
# Stands in for node: see isolate-workers.ts.
unset HOMECAM_IN_NAMESPACE
exec sh "$(dirname "$0")/../../../scripts/in-namespace.sh" "$REAL_NODE" "$@"
