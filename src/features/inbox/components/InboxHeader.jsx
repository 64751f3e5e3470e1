import { memo } from 'react';

import Logo from '../../../components/Logo';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchButton from '../../../components/SearchButton';
import CommentsButton from './CommentsButton';
import NotificationBell from './NotificationBell';

function InboxHeader() {
  return (
    <ScreenHeader
      actions={
        <>
          <SearchButton />
          <CommentsButton />
          <NotificationBell />
        </>
      }
    >
      <Logo />
    </ScreenHeader>
  );
}

export default memo(InboxHeader);
