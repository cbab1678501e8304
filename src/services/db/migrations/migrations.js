import journal from './meta/_journal.json';
import m0000 from './0000_create_tables.sql';
import m0001 from './0001_protect_audit_events.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001
    }
  }
  // 2f737894a424eace334db6c1345f2a3d
