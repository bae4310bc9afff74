/** A native object whose other methods exist and do nothing, as most that only draw or listen may. */
export function lenient(members = {}) {
  const isMethod = (name) => typeof name === 'string' && name !== 'then' && !name.startsWith('__');
  return new Proxy(
    { getConstants: () => ({}), ...members },
    { get: (known, name) => (name in known || !isMethod(name) ? known[name] : () => undefined) },
  );
}
