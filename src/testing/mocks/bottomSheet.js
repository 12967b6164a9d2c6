const library = require('@gorhom/bottom-sheet/mock');
const { Component, createElement } = require('react');

/** Unlike the library's own mock, shows its content only between present() and dismiss(). */
class BottomSheetModal extends Component {
  state = { open: false, data: undefined };

  present = (data) => this.setState({ open: true, data });
  dismiss = () => this.setState({ open: false });
  close = this.dismiss;
  forceClose = this.dismiss;
  expand() {}
  snapToIndex() {}

  componentDidUpdate(_props, before) {
    if (before.open === this.state.open) return;
    this.props.onChange?.(this.state.open ? 0 : -1);
    if (!this.state.open) this.props.onDismiss?.();
  }

  render() {
    const { children } = this.props;
    if (!this.state.open) return null;
    return typeof children === 'function' ? createElement(children, { data: this.state.data }) : children;
  }
}

module.exports = { __esModule: true, ...library, BottomSheetModal };
