import core from './core.json';
import notes from './notes.json';
import settings from './settings.json';
import vault from './vault.json';

export const en = { ...core, ...notes, ...vault, ...settings };
