const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];

export function deviceName() {
  const system = SYSTEMS.find(name => navigator.userAgent.includes(name));
  return system ? `Web (${system})` : 'Web';
}
