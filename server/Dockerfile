# One image for the API (the default command), the worker and the command line.
# onnxruntime-node needs glibc, so the base is Debian and not Alpine.
FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY tsconfig.json tsconfig.build.json ./
COPY src src
RUN npm run build && npm prune --omit=dev

FROM node:20-bookworm-slim
ENV NODE_ENV=production
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
COPY package.json ./
COPY assets assets
COPY migrations migrations
COPY public public
COPY views views
RUN install -d -o node -g node /var/lib/pleat/media
USER node
EXPOSE 4000
CMD ["node", "dist/main.js"]
