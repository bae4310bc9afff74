#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
if [ ! -x "$bin/initdb" ]; then
  echo "PostgreSQL is not installed. On Debian or Ubuntu: apt-get install postgresql" >&2
  exit 1
fi

folder=$(mktemp -d /tmp/registry-postgres.XXXXXX)
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" -eq 0 ]; then
  chown -R postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" --pgdata "$folder/data" "${@:2}" >/dev/null); }

stop() {
  if [ -f "$folder/data/postmaster.pid" ]; then postgres_tool pg_ctl stop --mode immediate; fi
  rm -rf "$folder"
}
trap stop EXIT

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(`${s.address().port}`); s.close(); })')
postgres_tool initdb --username postgres --auth scram-sha-256 --pwfile "$folder/password" --encoding UTF8 --locale C.UTF-8 --no-sync
postgres_tool pg_ctl start --wait --log "$folder/log" \
  --options "-c listen_addresses=127.0.0.1 -c port=$port -c unix_socket_directories=$folder" ||
  { cat "$folder/log" >&2; exit 1; }

TEST_DATABASE_URL="postgresql://postgres:$password@127.0.0.1:$port/postgres" "$@"
