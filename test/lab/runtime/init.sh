#!/bin/sh
# PID 1 of a lab. It exits when its standard input closes, which also happens when the owner is
# killed. The kernel then kills every process of the lab and frees its namespaces and mounts.
set -e

if [ -d /run/postgresql ]; then
  # The working directory keeps the machine's directory reachable after /run is replaced.
  cd /run/postgresql
  mount -n -t tmpfs -o mode=755 lab /run
  mkdir /run/postgresql
  mount -n --no-canonicalize --bind . /run/postgresql
  cd /
else
  mount -n -t tmpfs -o mode=755 lab /run
  mkdir /run/postgresql
fi

mkdir -p /run/lab/netns
ln -s lab/netns /run/netns

echo ready
# The shell reaps orphaned processes while it waits for cat.
cat >/dev/null
exit 0
