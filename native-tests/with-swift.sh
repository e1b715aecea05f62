#!/bin/sh
# Runs a command in a Debian 13 chroot that has Swift and JavaScriptCore, making the chroot
# on first use. Needs root on a Debian machine.
#
#   with-swift.sh WORK_DIR COMMAND...
#
# The command starts in /repo, which is this repository, read-only. WORK_DIR is at /mnt.
set -eu

repo=$(cd "$(dirname "$0")/.." && pwd)
root=${SWIFT_ROOT:-${XDG_CACHE_HOME:-$HOME/.cache}/sms-scam-filter/swift-root}
work=$1
shift

if [ "$(id -u)" -ne 0 ]; then
  echo "The Swift tests run in a chroot, which needs root." >&2
  exit 1
fi

make_root() {
  echo "Installing Swift in $root (3.6 GB, once)." >&2
  export DEBIAN_FRONTEND=noninteractive
  apt-get update -qq
  apt-get install -qq --no-install-recommends debootstrap
  mirror=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | head -n 1)
  debootstrap --variant=minbase trixie "$root" "${mirror:?apt has no Debian source}"
  chroot "$root" apt-get update -qq
  chroot "$root" apt-get install -qq --no-install-recommends \
    swiftlang swiftlang-dev libjavascriptcoregtk-4.1-dev pkg-config g++ git
  mkdir -p "$root/repo"
  touch "$root/.ready"
}

mkdir -p "$root"
(
  flock 9
  [ -e "$root/.ready" ] || make_root >&2
) 9>"$root.lock"

# The mounts live in a namespace of their own, so none outlasts the command.
exec unshare --mount sh -ec '
  root=$1 repo=$2 work=$3
  shift 3
  mount -t proc proc "$root/proc"
  mount --bind -o ro "$repo" "$root/repo"
  mount --bind "$work" "$root/mnt"
  exec chroot "$root" env --chdir=/repo HOME=/root TMPDIR=/tmp JSC_useJIT=false "$@"
' sh "$root" "$repo" "$work" "$@"
