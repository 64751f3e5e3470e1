import auth from './auth.json';
import common from './common.json';
import conversation from './conversation.json';
import inbox from './inbox.json';
import records from './records.json';
import settings from './settings.json';

export default [auth, common, conversation, inbox, records, settings];
