/** Stands in for react-native-view-shot. Every capture goes through `captureRef`. */
import { Component } from "react";
import { View } from "react-native";
import type {
  CaptureOptions,
  ViewShotProperties,
} from "react-native-view-shot";

export const captureRef = jest.fn(
  async (_view: unknown, options?: CaptureOptions) =>
    `file:///cache/snapshot.${options?.format ?? "png"}`,
);
export const releaseCapture = jest.fn();

export default class ViewShot extends Component<ViewShotProperties> {
  capture = () => captureRef(this, this.props.options);

  render() {
    return <View style={this.props.style}>{this.props.children}</View>;
  }
}
