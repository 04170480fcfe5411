/** Returns a function that registers a resource to be closed after the current test, newest first. */
export function setUpCleanup() {
  const resources: ({ close(): unknown } | { dispose(): unknown })[] = [];
  afterEach(async () => {
    for (const resource of resources.splice(0).reverse()) {
      await ('close' in resource ? resource.close() : resource.dispose());
    }
  });

  return function closeAfterTest<Resource extends (typeof resources)[number]>(resource: Resource) {
    resources.push(resource);
    return resource;
  };
}
