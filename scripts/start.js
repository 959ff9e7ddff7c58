import { ensureInstalled, ensureWebBuilt } from './checkout.js';

ensureInstalled();
if (!process.env.WEB_DIR) ensureWebBuilt();

// The variable may belong to another project, whose database must not get our tables.
delete process.env.DATABASE_URL;
process.argv.splice(2, 0, 'serve', '--sandbox');
await import('../bin/gym-finder.js');
