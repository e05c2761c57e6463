// A browser has no keychain; the content security policy keeps other scripts out.
const entry = (name: string) => `keychain:${name}`;

export async function readSecret(name: string): Promise<string | null> {
  return localStorage.getItem(entry(name));
}

export async function writeSecret(name: string, value: string): Promise<void> {
  localStorage.setItem(entry(name), value);
}

export async function removeSecret(name: string): Promise<void> {
  localStorage.removeItem(entry(name));
}
