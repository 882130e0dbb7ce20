import {Component} from 'react';

/** Shows `<Fallback retry />` in place of children that failed to render. */
export class Boundary extends Component {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  render() {
    const {Fallback, children} = this.props;
    return this.state.failed ? (
      <Fallback retry={() => this.setState({failed: false})} />
    ) : (
      children
    );
  }
}
