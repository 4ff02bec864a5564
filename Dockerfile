FROM node:24-bookworm-slim AS builder
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-bookworm-slim AS runtime
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates coturn curl ffmpeg \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=builder,source=/tmp,target=/packed \
  npm install --global /packed/homecam-*.tgz && npm cache clean --force
RUN install -d -o node -g node -m 700 /data

USER node
WORKDIR /data
ENV HOMECAM_DATA=/data
VOLUME /data

HEALTHCHECK --interval=30s --timeout=5s --start-period=20s \
  CMD curl -fsk "http${HOMECAM_TLS_CERT:+s}://127.0.0.1:${HOMECAM_PORT:-8470}/health" || exit 1

ENTRYPOINT ["homecam"]
CMD ["server"]
