import type { ReactElement } from 'react';

import { LargeTitle, type LargeTitleProps } from './LargeTitle';
import { ScreenList, type ScreenListOptions } from './ScreenList';
import { TabFrame } from './TabFrame';

export function TabListScreen<Item>({
  title,
  overline,
  actions,
  header,
  ...list
}: LargeTitleProps & ScreenListOptions<Item>): ReactElement {
  return (
    <TabFrame title={title}>
      {(scrollProps) => (
        <ScreenList
          {...list}
          {...scrollProps}
          header={
            <>
              <LargeTitle title={title} overline={overline} actions={actions} />
              {header}
            </>
          }
        />
      )}
    </TabFrame>
  );
}
