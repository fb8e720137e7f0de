import core from './core.json';
import notes from './notes.json';
import vault from './vault.json';
import records from './records.json';
import spending from './spending.json';
import settings from './settings.json';
import backup from './backup.json';
import watch from './watch.json';
import desktop from './desktop.json';

export const en = {
  ...core,
  ...notes,
  ...vault,
  ...records,
  ...spending,
  ...settings,
  ...backup,
  ...watch,
  ...desktop,
};
