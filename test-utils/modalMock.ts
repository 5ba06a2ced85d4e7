import BaseModal from "@react-native/jest-preset/jest/mocks/Modal";

/** Stands in for UIKit. An implementation that doesn't call `onShow` refuses the presentation. */
export const presentPageSheet = jest.fn((onShow) => onShow?.());

/** The preset's mock, plus the `onShow` event that a page sheet waits for. */
export default class Modal extends BaseModal {
  componentDidMount() {
    if (this.props.presentationStyle === "pageSheet") presentPageSheet(this.props.onShow);
  }
}
