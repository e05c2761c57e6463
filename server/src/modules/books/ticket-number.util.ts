/** In the groups in which riders read it out. */
export const groupedNumber = (number: string) =>
  number.replace(/(\d{4})(?=\d)/g, '$1 ');
