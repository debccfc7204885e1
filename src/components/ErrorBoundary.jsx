// Catches a render error and offers to mount its children again.
import { Component } from 'react'
import { StyleSheet } from 'react-native'

import { useStyles } from '../hooks/useStyles'
import EmptyState from './EmptyState'

/** Needs ServicesProvider above it. Around the navigator, a reset returns to the first screen. */
export default class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    if (!this.state.hasError) return this.props.children
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />
  }
}

function ErrorFallback({ onReset }) {
  const styles = useStyles(createStyles)
  return (
    <EmptyState
      icons={['tool', 'alert-triangle', 'refresh-cw']}
      title="Something went wrong"
      message="Everything you saved is still on this device."
      actionLabel="Back to events"
      actionIcon="arrow-left"
      onAction={onReset}
      style={styles.page}
    />
  )
}

const createStyles = (colors) =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } })
