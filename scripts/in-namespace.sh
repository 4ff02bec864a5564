#!/bin/sh
# Runs a command in a network namespace of its own, which reaches nothing outside.
# It has loopback, and a LAN whose addresses e2e/support/network/hosts.ts relies on.
set -eu
PATH=$PATH:/usr/sbin:/sbin

if [ -z "${HOMECAM_IN_NAMESPACE:-}" ]; then
  [ "$(id -u)" = 0 ] || as_root=--map-root-user
  HOMECAM_IN_NAMESPACE=1 exec unshare --net ${as_root:-} sh "$0" "$@"
fi

ip link set lo up
ip link add lan type bridge
# A bridge with no port has no carrier, and Chromium then sees no network.
ip link add plug master lan type veth peer name plug-end
ip address add 10.77.0.2/24 dev lan
for link in lan plug plug-end; do ip link set "$link" up; done
ip route add default via 10.77.0.1
exec "$@"
