/** The Japanese twin of an English text file: the same keys, with no singular forms. */
export type Translation<English> = {
  [
    Key in keyof English as Key extends `${string}_one` ? never : Key
  ]: English[Key] extends string ? string : Translation<English[Key]>;
};
