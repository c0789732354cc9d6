import { Alert } from 'react-native'

export interface Confirmation {
  title: string
  message: string
  acceptLabel: string
  cancelLabel: string
  onAccept: () => void
}

export function askToConfirm(confirmation: Confirmation): void {
  const { title, message, acceptLabel, cancelLabel, onAccept } = confirmation
  Alert.alert(title, message, [
    { text: cancelLabel, style: 'cancel' },
    { text: acceptLabel, style: 'destructive', onPress: onAccept },
  ])
}
