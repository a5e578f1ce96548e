import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Draws no tiles; its markers are plain views. */
export default class MapView extends Component<PropsWithChildren> {
  animateToRegion() {}

  override render() {
    return <View testID="google-map" {...this.props} />;
  }
}

export const Marker = View;
export const PROVIDER_GOOGLE = 'google';
