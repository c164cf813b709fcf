import { configure } from 'arktype/config';

// Arktype would compile each schema with `new Function`, which the page's security policy forbids.
configure({ jitless: true });
