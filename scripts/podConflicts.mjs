// Captures the pod without its subspec, since all subspecs share one version.
const EXACT_PIN =
  /^[^#\n]*\.dependency[ (]+['"]([^'"/]+)[^'"]*['"],\s*['"]=? *(\d[^'"]*)['"]/gm;

/** A line for each dependency that the pods pin at more than one version. */
export function podConflicts(pods) {
  const pinsOf = new Map();
  for (const { name, podspec } of pods) {
    for (const [, dependency, version] of podspec.matchAll(EXACT_PIN)) {
      const earlier = pinsOf.get(dependency) ?? [];
      pinsOf.set(dependency, [...earlier, { name, version }]);
    }
  }
  return [...pinsOf]
    .filter(([, pins]) => pins.some(pin => pin.version !== pins[0].version))
    .map(([dependency, pins]) => {
      const wishes = pins.map(({ name, version }) => `${version} for ${name}`);
      return `${dependency}: ${wishes.join(', ')}`;
    });
}
