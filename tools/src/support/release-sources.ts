const RELEASE_SOURCE = /^\/(app|core|node_modules)\//;
const TEST_SOURCE = /^\/(app|core)\/src\/(.*\/)?(test-support\/|[^/]*\.test\.tsx?$)/;
const WORKSPACE_LINK = /^\/node_modules\/@cloverleaf\//;

/**
 * Returns the members of `sources` that a release must not hold. They come from a Metro source map, where a file's
 * path starts with `/` at the repository root and any other entry is generated code.
 */
export const findForbiddenSources = (sources: readonly string[]): string[] =>
  sources.filter(
    (source) =>
      source.startsWith("/") &&
      (!RELEASE_SOURCE.test(source) || TEST_SOURCE.test(source) || WORKSPACE_LINK.test(source)),
  );
