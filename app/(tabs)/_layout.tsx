import { Redirect } from "expo-router"
import { Tabs } from "expo-router/js-tabs"
import { TabBar } from "../../components/shell/TabBar"
import { useStoredData } from "../../hooks/use-stored-data"

export default function TabsLayout() {
  const { needsWelcome } = useStoredData()
  if (needsWelcome) return <Redirect href="/welcome" />
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  )
}
