# Sourced by .ci/run. Provides the bucket for the S3 tests until the calling shell exits.

start_seaweedfs() {
  seaweedfs_directory=$(mktemp -d)
  trap stop_seaweedfs EXIT
  micromamba create -y -q -p "$seaweedfs_directory/env" --override-channels -c conda-forge seaweedfs

  # Each service also listens on its port + 10000. All of them are below the ephemeral range.
  local port=$((12000 + RANDOM % 2000 * 4))
  export TEST_S3_BUCKET_URL="http://127.0.0.1:$port/photos" TEST_S3_ACCESS_KEY_ID=maido_ci
  TEST_S3_SECRET_ACCESS_KEY=$(node -p 'crypto.randomUUID()')
  export TEST_S3_SECRET_ACCESS_KEY

  mkdir "$seaweedfs_directory/data"
  AWS_ACCESS_KEY_ID=$TEST_S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$TEST_S3_SECRET_ACCESS_KEY \
    "$seaweedfs_directory/env/bin/weed" -logtostderr server -dir="$seaweedfs_directory/data" \
    -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.peers=none \
    -master.volumeSizeLimitMB=64 -volume.max=0 -volume.minFreeSpace=100MiB \
    -s3 -s3.port=$port -s3.port.iceberg=0 \
    -master.port=$((port + 1)) -volume.port=$((port + 2)) -filer.port=$((port + 3)) \
    >"$seaweedfs_directory/log" 2>&1 &
  seaweedfs_pid=$!
}

# Needs node_modules. Retries until SeaweedFS accepts a write.
create_bucket() {
  local script='
    import { S3mini } from "s3mini";
    const client = new S3mini({
      endpoint: process.env.TEST_S3_BUCKET_URL,
      accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
      secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
      requestAbortTimeout: 30_000,
    });
    if (!(await client.bucketExists())) await client.createBucket();
    await client.putObject("ready", "ok");'
  local deadline=$((SECONDS + 120))
  until node --input-type=module --eval "$script" 2>"$seaweedfs_directory/client.log"; do
    if [ $SECONDS -ge $deadline ]; then
      tail -n 30 "$seaweedfs_directory/log" "$seaweedfs_directory/client.log" >&2
      return 1
    fi
    sleep 1
  done
}

stop_seaweedfs() {
  if [ -n "${seaweedfs_pid:-}" ]; then
    # SeaweedFS takes over 15 seconds to exit on SIGTERM, and its data is discarded anyway.
    kill -KILL "$seaweedfs_pid" 2>/dev/null || true
    wait "$seaweedfs_pid" 2>/dev/null || true
  fi
  rm -rf "$seaweedfs_directory"
}
