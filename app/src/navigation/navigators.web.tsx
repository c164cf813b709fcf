// In a browser the phone's navigators only show one page and hide the rest, yet they would bring
// headers and an animation library, which nothing here uses, into the first download.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../ui';

interface PageProps {
  isInFront: boolean;
  children: ReactNode;
}

function Page({ isInFront, children }: PageProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden={!isInFront} style={[styles.page, !isInFront && styles.behind]}>
      {children}
    </View>
  );
}

/** A tab costs nothing until it is first opened. */
function TabPage(props: PageProps): ReactNode {
  const [wasOpened, setOpened] = useState(props.isInFront);
  if (props.isInFront && !wasOpened) setOpened(true);
  return wasOpened && <Page {...props} />;
}

function StackNavigator(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, index) => (
      <Page key={key} isInFront={index === state.index}>
        {descriptors[key]?.render()}
      </Page>
    )),
  );
}

function TabNavigator({
  tabBar,
  ...props
}: {
  children: ReactNode;
  tabBar: (props: object) => ReactNode;
}): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  return render(
    <>
      {state.routes.map(({ key }, index) => (
        <TabPage key={key} isInFront={index === state.index}>
          {descriptors[key]?.render()}
        </TabPage>
      ))}
      {tabBar({ state, navigation })}
    </>,
  );
}

export const createStack = createNavigatorFactory(StackNavigator);
export const createTabs = createNavigatorFactory(TabNavigator);

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  behind: { display: 'none' },
}));
