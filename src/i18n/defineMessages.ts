/** Chinese has no singular form, so it has every key of the English except those in `_one`. */
type ChineseMessages<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};

/** Makes a key that is missing from either language a type error. */
export function defineMessages<English extends object>(messages: {
  en: English;
  zh: NoInfer<ChineseMessages<English>>;
}): { en: English; zh: ChineseMessages<English> } {
  return messages;
}
