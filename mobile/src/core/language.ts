export type Language = 'en' | 'zh';

export type BilingualText = Record<Language, string>;
