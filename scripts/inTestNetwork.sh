#!/usr/bin/env bash
# Runs a command in a network namespace of its own (Linux, as root), because
# WebRTC uses every interface that it finds.
set -euo pipefail

exec unshare --net bash -euc '
  ip link set lo up
  ip link add wifi0 type veth peer name router0
  ip address add 192.168.77.2/24 dev wifi0
  ip link set wifi0 up
  ip link set router0 up
  # Chromium gathers no candidate without a default route.
  ip route add default dev wifi0
  exec "$@"
' bash "$@"
