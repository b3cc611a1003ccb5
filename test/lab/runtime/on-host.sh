#!/bin/sh
# Usage, inside a lab: on-host HOST COMMAND [ARGUMENT]...
# Runs COMMAND in HOST's network namespace, with HOST's name, /run, /sys and resolver files.
exec nsenter --net="/run/lab/netns/$1" unshare --mount --uts sh -ec '
  . "/run/lab/hosts/$1/mounts.sh"
  mount -n --rbind "/run/lab/hosts/$1/run" /run
  mount -n -t sysfs "sysfs-$1" /sys
  # With systemd-resolved, /etc/resolv.conf is a symbolic link into /run.
  if [ ! -e /etc/resolv.conf ]; then
    install -D /dev/null "$(readlink -m /etc/resolv.conf)"
  fi
  mount -n --bind /run/resolv.conf /etc/resolv.conf
  hostname "$1"
  shift
  exec "$@"
' on-host "$@"
