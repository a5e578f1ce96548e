import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Draws no tiles; its markers are plain views. */
export default class MapView extends Component<PropsWithChildren> {
  fitToCoordinates() {}
  animateToRegion() {}

  override render() {
    return <View {...this.props} />;
  }
}

export const Marker = View;
export const PROVIDER_GOOGLE = 'google';
