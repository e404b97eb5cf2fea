/** Builds a resource in the shape of the Apple Music API. */
export function buildMusicResource(type, name, attributes = {}) {
  const scope = type.startsWith('library-') ? 'me/library' : 'catalog/gb';
  const id = encodeURIComponent(name);
  return {
    id,
    type,
    href: `/v1/${scope}/${type.replace('library-', '')}/${id}?l=en-GB`,
    attributes: { name, playParams: { id }, ...attributes },
  };
}
