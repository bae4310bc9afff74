#!/usr/bin/env bash
# Installs HEAD into two empty folders, from `npm pack` and from a git URL, and in each uses the demo and a
# practice registry.
# It is not part of `npm test`: it installs and builds everything from nothing, which takes minutes.
set -euo pipefail

checkout=$(git -C "$(dirname "$0")" rev-parse --show-toplevel)
scratch=$(mktemp -d)
trap 'rm -rf "$scratch"' EXIT
unset DATA_DIR DATABASE_URL HOST

git clone --quiet "$checkout" "$scratch/clone"

check_install() {
  mkdir "$scratch/$1"
  cd "$scratch/$1"
  npm init --yes >/dev/null
  npm install --no-audit --no-fund "$2"
  # The clone's tools drive the browser; the installed package serves it.
  (cd "$scratch/clone" && npx --no tsx tests/package/useDemo.ts "$scratch/$1")
  echo "ok: installed from $1, the demo and serve --preview serve the working app, offline too"
}

cd "$scratch/clone"
npm ci --no-audit --no-fund
npm pack --silent --pack-destination "$scratch" >/dev/null

check_install tarball "$scratch"/patient-registry-*.tgz
check_install git "git+file://$scratch/clone"
