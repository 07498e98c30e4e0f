/** Chinese has the keys that English has, less the singular forms that it does not need. */
type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

/** An area's text. A key that either language lacks fails the type check. */
export const defineStrings = <English>(en: English, zh: NoInfer<Translation<English>>) => ({
  en,
  zh,
});
