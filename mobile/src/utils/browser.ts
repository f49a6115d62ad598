/** What only a browser needs help with: see the web twin. Phones do all of it by themselves. */
export const browserTextScale = (): number => 1;

export function setPageLanguage(_language: string): void {}

export const pressOnSpace = (_press: () => void): object => ({});
