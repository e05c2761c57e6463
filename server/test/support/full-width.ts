/** As a Japanese keyboard types it. */
export const toFullWidth = (text: string) =>
  text.replace(/[!-~]/g, c => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
