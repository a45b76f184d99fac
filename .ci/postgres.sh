# A throwaway PostgreSQL on loopback, for the server's tests. Sets TEST_DATABASE_URL.

postgres_folder=$(mktemp -d)

# PostgreSQL refuses to run as root.
postgres_tool() {
  local tool
  tool=$(printf '%s\n' /usr/lib/postgresql/*/bin/"$1" | sort -V | tail -n 1)
  shift
  if ((EUID == 0)); then (cd / && runuser -u postgres -- "$tool" "$@"); else "$tool" "$@"; fi
}

start_postgres() {
  local port
  port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log('' + s.address().port); s.close(); })")
  if ((EUID == 0)); then chown postgres "$postgres_folder"; fi
  postgres_tool initdb --pgdata "$postgres_folder/data" --username shop --auth trust --encoding UTF8 --no-locale --no-sync >/dev/null
  postgres_tool pg_ctl start --pgdata "$postgres_folder/data" --log "$postgres_folder/log" --wait \
    --options "-h 127.0.0.1 -p $port -k $postgres_folder -c fsync=off"
  export TEST_DATABASE_URL="postgres://shop@127.0.0.1:$port/postgres"
}

stop_postgres() {
  if [[ -f $postgres_folder/data/postmaster.pid ]]; then
    postgres_tool pg_ctl stop --pgdata "$postgres_folder/data" --mode immediate
  fi
  rm -rf "$postgres_folder"
}
