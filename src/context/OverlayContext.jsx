// A portal to the app root for sheets and dialogs. React Native's Modal is not used because iOS
// cannot present two as siblings and drops a share sheet or picker that opens while one closes.
import { createContext, useContext, useLayoutEffect, useId, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const SetOverlaysContext = createContext(null)
const ForwardedValuesContext = createContext([])

/** Renders portal content above children, and hides all but the top layer from screen readers. */
export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState(() => new Map())
  return (
    <SetOverlaysContext value={setOverlays}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, node], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {node}
        </View>
      ))}
    </SetOverlaysContext>
  )
}

/** Provides value for context, both to children and to any Portal among them. */
export function ForwardedProvider({ context: Context, value, children }) {
  const outerValues = useContext(ForwardedValuesContext)
  return (
    <ForwardedValuesContext value={[...outerValues, { context: Context, value }]}>
      <Context value={value}>{children}</Context>
    </ForwardedValuesContext>
  )
}

/** Renders children in OverlayProvider, with the values of every enclosing ForwardedProvider. */
export function Portal({ children }) {
  const id = useId()
  const setOverlays = useContext(SetOverlaysContext)
  const forwardedValues = useContext(ForwardedValuesContext)

  useLayoutEffect(() => {
    const node = forwardedValues.reduceRight(
      (content, { context, value }) => (
        <ForwardedProvider context={context} value={value}>
          {content}
        </ForwardedProvider>
      ),
      children,
    )
    setOverlays((overlays) => new Map(overlays).set(id, node))
  }, [id, setOverlays, forwardedValues, children])

  useLayoutEffect(
    () => () => setOverlays((overlays) => new Map([...overlays].filter(([key]) => key !== id))),
    [id, setOverlays],
  )

  return null
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
