/** The same keys as `English`, less the `_one` forms: Vietnamese has one plural form. */
type Vietnamese<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Vietnamese<English[Key]>;
};

export interface Messages<English> {
  en: English;
  vi: Vietnamese<NoInfer<English>>;
}

/** Keeps the English texts as literal types, so `t` checks keys and placeholders. */
export function defineMessages<const English>(messages: Messages<English>): Messages<English> {
  return messages;
}
